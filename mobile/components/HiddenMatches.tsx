import { plural, t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { SPACE } from "../constants/theme";
import { Row } from "./Box";
import { Button } from "./Button";
import { Text } from "./Text";

/** Says that a search has found more than the chosen filter shows. */
export function HiddenMatches({ count, onShow }: { count: number; onShow: () => void }): ReactElement | null {
  if (count < 1) return null;
  return (
    <Row style={{ paddingLeft: SPACE.tiny }}>
      <Text variant="meta" role="status" fills>
        {plural(count, { one: "The filter hides # match.", other: "The filter hides # matches." })}
      </Text>
      <Button label={t`Show all`} tone="link" onPress={onShow} />
    </Row>
  );
}
