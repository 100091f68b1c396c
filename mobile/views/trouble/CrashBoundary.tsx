// Catches a screen that fails to draw, reports it, and lets the user carry on.
import { t } from "@lingui/core/macro";
import { Component, type ReactNode } from "react";
import { forgetAddress } from "../../services/browserAddress";
import { reportError } from "../../services/crashReports";
import { TroubleScreen } from "./TroubleScreen";

export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportError(error);
  }

  private readonly carryOn = (): void => {
    // In a browser the address would lead straight back to the screen that failed.
    forgetAddress();
    this.setState({ hasCrashed: false });
  };

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <TroubleScreen
        message={t`Something went wrong on that screen. Your records are safe.`}
        action={t`Carry on`}
        onPress={this.carryOn}
      />
    );
  }
}
