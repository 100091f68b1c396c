// A dialog over the whole screen that is not a route: its state stays with the screen that opens it.
import type { ComponentProps, ReactElement } from "react";
import { Modal, View } from "react-native";
import { COLUMN_WIDTH } from "../constants/theme";
import { Dialog } from "./Dialog";

export const ModalDialog = (props: ComponentProps<typeof Dialog>): ReactElement => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={props.title}
    onRequestClose={props.onClose}
  >
    <View style={{ flex: 1, width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" }}>
      <Dialog {...props} />
    </View>
  </Modal>
);
