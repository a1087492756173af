import { Component, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Screen } from '../../components';

export class ErrorBoundary extends Component<PropsWithChildren, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;

    return (
      <Screen>
        <View style={styles.content}>
          <EmptyState
            icon="alert-circle-outline"
            tone="warning"
            title="Something went wrong"
            message="Your journeys and reminders are still saved."
            action={{ label: 'Back to Home', onPress: () => this.setState({ hasFailed: false }) }}
          />
        </View>
      </Screen>
    );
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
