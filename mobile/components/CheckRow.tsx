import type { ReactElement } from "react";
import type { IconName } from "../constants/icons";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";

interface Props {
  label: string;
  detail?: string;
  icon?: IconName;
  isChecked: boolean;
  onChange: (isChecked: boolean) => unknown;
}

export const Tick = ({ isChecked }: { isChecked: boolean }): ReactElement => (
  <Icon
    name={isChecked ? "checkmark-circle" : "ellipse-outline"}
    size={26}
    colour={isChecked ? "confirmText" : "meta"}
  />
);

export const CheckRow = ({ isChecked, onChange, ...words }: Props): ReactElement => (
  <ListRow
    {...words}
    role="checkbox"
    aria-checked={isChecked}
    aria-label={words.label}
    mark={null}
    onPress={() => onChange(!isChecked)}
  >
    <Tick isChecked={isChecked} />
  </ListRow>
);
