import type { ReactElement } from "react";
import styled from "styled-components/native";
import type { IconName } from "../constants/icons";
import { RADIUS, SPACE } from "../constants/theme";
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

const Corner = styled.View`
  position: absolute;
  top: ${SPACE.tiny}px;
  right: ${SPACE.tiny}px;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme }) => theme.card};
`;

/** A tick that can be seen over any photo. */
export const CornerTick = ({ isChecked }: { isChecked: boolean }): ReactElement => (
  <Corner>
    <Tick isChecked={isChecked} />
  </Corner>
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
