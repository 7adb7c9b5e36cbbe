import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from './States';

function Crashed({ onRestart }) {
  const { t } = useTranslation('compliance');
  return (
    <View role="alert" className="flex-1 justify-center bg-canvas">
      <EmptyState
        icon="alert-outline"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), onPress: onRestart }}
      />
    </View>
  );
}

/** Catches a screen's crash. The store, and so the draft, lives above it and carries on. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  componentDidCatch(error) {
    this.props.onCrash(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <Crashed onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}
