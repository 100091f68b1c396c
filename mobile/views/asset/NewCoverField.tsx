// The photo of an asset that is not saved yet.
import { t } from "@lingui/core/macro";
import { useMemo, type ReactElement } from "react";
import { View } from "react-native";
import { Row } from "../../components/Box";
import { Button } from "../../components/Button";
import { Picture } from "../../components/Picture";
import { Tile } from "../../components/Tile";
import { RADIUS, SPACE } from "../../constants/theme";
import { dataUriOf } from "../../hooks/queries/files";
import { addFrom } from "../../hooks/useAttach";
import type { PickedFile } from "../../services/files/pickers";

const FRAME = { minHeight: 112, padding: SPACE.gutter, borderRadius: RADIUS.card };

interface Props {
  photo: PickedFile | null;
  onChange: (photo: PickedFile | null) => void;
}

export function NewCoverField({ photo, onChange }: Props): ReactElement {
  const uri = useMemo(() => photo && dataUriOf(photo.bytes), [photo]);
  if (!uri) {
    return (
      <Tile style={FRAME}>
        <Row gap="small" wraps style={{ justifyContent: "center" }}>
          <Button label={t`Take a photo`} icon="camera" onPress={() => addFrom("camera", 1, onChange)} />
          <Button label={t`Choose a photo`} icon="images" onPress={() => addFrom("library", 1, onChange)} />
        </Row>
      </Tile>
    );
  }
  return (
    <Tile style={{ ...FRAME, aspectRatio: 2 }}>
      <Picture uri={uri} subject={photo?.name ?? ""} fit="cover" label={t`Cover photo`} />
      <View style={{ position: "absolute", right: SPACE.small, bottom: SPACE.small }}>
        <Button label={t`Remove`} icon="close" onPress={() => onChange(null)} />
      </View>
    </Tile>
  );
}
