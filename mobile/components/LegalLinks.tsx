import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { Linking } from "react-native";
import { SERVER_URL } from "../services/api/address";
import { Row } from "./Box";
import { Button } from "./Button";

const open = (path: string) => (): Promise<void> => Linking.openURL(SERVER_URL + path);

export const LegalLinks = (): ReactElement => (
  <Row gap="hair" wraps style={{ justifyContent: "center" }}>
    <Button label={t`Terms of use`} tone="link" role="link" onPress={open("/terms")} />
    <Button label={t`Privacy policy`} tone="link" role="link" onPress={open("/privacy")} />
  </Row>
);
