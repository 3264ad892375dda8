import { Component, type ReactNode } from "react";

import { reportCrash } from "../../platform/crash-reports";
import { ActionButton } from "../buttons/ActionButton";
import { EmptyState } from "./EmptyState";

export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyState
        icon="circle-alert"
        title="Something went wrong"
        message="Everything that you saved is safe."
      >
        <ActionButton label="Reopen the app" onPress={() => this.setState({ crashed: false })} />
      </EmptyState>
    );
  }
}
