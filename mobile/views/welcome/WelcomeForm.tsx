// The frame of the peach screens: progress, a heading, a few fields and one button.
import { t } from "@lingui/core/macro";
import type { ReactElement, ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Column, Row } from "../../components/Box";
import { Fields, useSubmission, type FormProps } from "../../components/form/Form";
import { withFieldRefusals } from "../../components/form/refusals";
import { TypeIcon } from "../../components/Icon";
import { FieldScroll } from "../../components/keyboard";
import { ProgressBar } from "../../components/ProgressBar";
import { Page } from "../../components/Screen";
import { Text } from "../../components/Text";
import { ToastSlot } from "../../components/Toast";
import { SPACE } from "../../constants/theme";
import { failureWords } from "../../utils/failureWords";

const SIGNS = ["car", "boat", "motorcycle", "airplane", "tractor", "bicycle"] as const;

interface Props<Typed extends FieldValues, Checked> extends Omit<FormProps<Typed, Checked>, "onSave"> {
  intro: string;
  progress: number;
  onSubmit: (values: Checked) => Promise<unknown>;
  links: ReactNode;
}

export function WelcomeForm<Typed extends FieldValues, Checked>(props: Props<Typed, Checked>): ReactElement {
  const { title, intro, progress, draft, onSubmit, links } = props;
  const insets = useSafeAreaInsets();
  const send = async (values: Checked): Promise<() => void> => {
    await onSubmit(values);
    // The session decides which screen comes next.
    return () => undefined;
  };
  const onSave = withFieldRefusals(draft, send, failureWords);
  const { submit, controls } = useSubmission({ ...props, onSave });
  return (
    <Page style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <FieldScroll contentContainerStyle={{ padding: SPACE.wide, gap: SPACE.large }}>
        <ProgressBar label={t`Progress`} share={progress} />
        <Row style={{ justifyContent: "space-between", paddingVertical: SPACE.large }}>
          {SIGNS.map((type) => (
            <TypeIcon key={type} name={type} size={26} />
          ))}
        </Row>
        <Column gap="small">
          <Text variant="display" role="heading" aria-level={1}>
            {title}
          </Text>
          <Text>{intro}</Text>
        </Column>
        <Fields {...props} submit={submit} />
        {controls}
        <Column>{links}</Column>
      </FieldScroll>
      <ToastSlot />
    </Page>
  );
}
