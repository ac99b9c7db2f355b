import { commonTranslations } from '@project-documentation/translations/common';
import { captureTranslations } from '@project-documentation/translations/phone-capture';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState, useColors } from '../ui';
import type { AppRuntime } from './runtime';

interface AppErrorBoundaryProps {
  runtime: AppRuntime;
  children: ReactNode;
}

/** A release build terminates on an uncaught render error, which would also end its uploads. */
export class AppErrorBoundary extends Component<AppErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <AppFailure runtime={this.props.runtime} onRetry={() => this.setState({ hasFailed: false })} />;
  }
}

function AppFailure({ runtime, onRetry }: { runtime: AppRuntime; onRetry: () => void }): ReactNode {
  const language = runtime.settings.getLanguage();
  return (
    <View style={{ flex: 1, backgroundColor: useColors().background }}>
      <EmptyState
        icon="circle-alert"
        {...captureTranslations[language].appFailure}
        action={{ label: commonTranslations[language].retry, onPress: onRetry }}
      />
    </View>
  );
}
