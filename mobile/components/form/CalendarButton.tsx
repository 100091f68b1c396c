// Opens the phone's own calendar. It is shown in UTC, so that no time zone can move the day.
import { t } from "@lingui/core/macro";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { Day } from "@restoration/core/dates/day";
import { useState, type ReactElement } from "react";
import { Keyboard, Platform } from "react-native";
import { useToday } from "../../hooks/useToday";
import { Button, IconButton } from "../Button";
import { ModalDialog } from "../ModalDialog";
import { Footer } from "../Screen";

export interface CalendarButtonProps {
  /** Of its field. */
  label: string;
  /** The day that the field holds, if any. */
  typed: Day | null;
  onChoose: (day: Day) => void;
}

const dayOf = (date: Date): Day => date.toISOString().slice(0, 10);
const pickerAt = (day: Day) =>
  ({ value: new Date(`${day}T12:00Z`), mode: "date", timeZoneName: "UTC" }) as const;

export function CalendarButton({ label, typed, onChoose }: CalendarButtonProps): ReactElement {
  const today = useToday();
  const opensAt = typed ?? today;
  // iOS tells of each turn of a month as if it were a choice, so there the day is held until Done.
  const [shown, setShown] = useState<Day | null>(null);
  const open = (): void => {
    Keyboard.dismiss();
    if (Platform.OS !== "android") return setShown(opensAt);
    DateTimePickerAndroid.open({ ...pickerAt(opensAt), onValueChange: (_, date) => onChoose(dayOf(date)) });
  };
  const finish = (day: Day): void => {
    setShown(null);
    onChoose(day);
  };
  return (
    <>
      <IconButton
        label={t`Calendar for ${label}`}
        icon="calendar-outline"
        size={20}
        colour="meta"
        onPress={open}
      />
      {shown && (
        <ModalDialog
          title={label}
          onClose={() => setShown(null)}
          footer={
            <Footer>
              <Button label={t`Done`} tone="confirm" isTall onPress={() => finish(shown)} />
            </Footer>
          }
        >
          <DateTimePicker
            {...pickerAt(shown)}
            display="inline"
            style={{ alignSelf: "center" }}
            onValueChange={(_, date) => setShown(dayOf(date))}
          />
        </ModalDialog>
      )}
    </>
  );
}
