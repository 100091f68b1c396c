import type { ReactElement, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import styled, { useTheme } from "styled-components/native";
import { FONT, RADIUS, SPACE, TAP_SIZE } from "../constants/theme";

export interface InputProps extends TextInputProps {
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

// 16 points, below which a phone's browser zooms in on focus.
const Box = styled(TextInput)<{ $isInvalid: boolean }>`
  min-height: ${TAP_SIZE + SPACE.hair}px;
  padding: ${SPACE.medium}px ${SPACE.gutter}px;
  border-radius: ${RADIUS.control}px;
  border-width: 1px;
  border-color: ${({ theme, $isInvalid }) => ($isInvalid ? theme.dangerText : theme.hairline)};
  background-color: ${({ theme }) => theme.card};
  color: ${({ theme }) => theme.text};
  font-family: ${FONT.medium};
  font-size: 16px;
`;

export function Input({ isInvalid = false, multiline, style, ...rest }: InputProps): ReactElement {
  const { meta, accent } = useTheme();
  return (
    <Box
      $isInvalid={isInvalid}
      aria-invalid={isInvalid}
      placeholderTextColor={meta}
      selectionColor={accent}
      multiline={multiline}
      style={[multiline && { minHeight: 110, textAlignVertical: "top" }, style]}
      {...rest}
    />
  );
}
