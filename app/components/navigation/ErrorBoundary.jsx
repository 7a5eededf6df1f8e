import * as SplashScreen from "expo-splash-screen";
import { Component } from "react";
import Button from "../common/Button";
import EmptyState from "../common/EmptyState";

/** Unmounts its children on a render error, which stops their audio, and offers a restart. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    SplashScreen.hide();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        icon="warning-outline"
        title="Something went wrong"
        message="Sending and receiving have stopped. Your log and settings are safe."
      >
        <Button label="Restart Glowfall" onPress={() => this.setState({ hasError: false })} />
      </EmptyState>
    );
  }
}
