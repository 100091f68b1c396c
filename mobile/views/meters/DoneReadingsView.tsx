// Asks for each meter's reading as jobs are marked done.
import { t } from "@lingui/core/macro";
import { explainDrops } from "@restoration/core/meters/meterChanges";
import { useEffect, useState, type ReactElement } from "react";
import * as z from "zod";
import { Button } from "../../components/Button";
import { FormDialog, KEEP_EDITING } from "../../components/form/Form";
import { Text } from "../../components/Text";
import { readingsRequestOf, type ReadingsByJob, type ReadingsRequest } from "../../hooks/useAskForReadings";
import { useDraft } from "../../hooks/useDraft";
import { useGoBack } from "../../hooks/useGoBack";
import { useToday } from "../../hooks/useToday";
import { useUnmount } from "../../hooks/useUnmount";
import { usualMeterUnit } from "../../utils/meterWords";
import { ReadingFields } from "./ReadingFields";
import { readingInput, readingText } from "./readingForm";
import { explanationsIn, settleFormReadings } from "./settleFormReadings";

const schema = z.object({ readings: z.array(readingInput) });

function DoneReadings({ wanted, answer }: ReadingsRequest): ReactElement {
  const today = useToday();
  const goBack = useGoBack();
  const draft = useDraft(schema, {
    readings: wanted.map(({ details, meter }) => readingText(meter, usualMeterUnit(details.asset.type))),
  });
  useUnmount(() => answer(undefined));

  const save = async ({ readings }: z.output<typeof schema>): Promise<void | typeof KEEP_EDITING> => {
    const settled = await settleFormReadings(
      draft,
      wanted.map(({ meter }) => meter),
      { readings, date: today },
    );
    if (!settled) return KEEP_EDITING;
    const byJob: ReadingsByJob = new Map();
    for (const { details, meter, jobId } of wanted) {
      const own = settled.get(meter);
      if (own)
        byJob.set(jobId, { reading: own.reading, alsoWrite: explainDrops(details, explanationsIn([own])) });
    }
    answer(byJob);
  };
  const skip = async (): Promise<void> => {
    answer(new Map());
    // What was typed has been passed over on purpose.
    draft.reset();
    await new Promise((drawn) => setTimeout(drawn));
    goBack();
  };

  const hasSeveralAssets = new Set(wanted.map(({ details }) => details.asset.id)).size > 1;
  return (
    <FormDialog title={t`What does it read today?`} saveLabel={t`Mark done`} draft={draft} onSave={save}>
      {wanted.map(({ details, meter, jobId }, index) => (
        <ReadingFields
          key={jobId}
          index={index}
          meter={meter}
          assetName={hasSeveralAssets ? details.asset.name : undefined}
        />
      ))}
      <Text variant="small">{t`Without a reading, the next time is counted from the nearest one.`}</Text>
      <Button label={t`Skip`} tone="quiet" onPress={skip} />
    </FormDialog>
  );
}

export function DoneReadingsView({ requestId }: { requestId: string }): ReactElement | null {
  const goBack = useGoBack();
  const [request] = useState(() => readingsRequestOf(requestId));
  useEffect(() => {
    if (!request) goBack();
  }, [goBack, request]);
  return request ? <DoneReadings {...request} /> : null;
}
