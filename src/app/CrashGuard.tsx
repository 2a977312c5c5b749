import { Component, type ReactNode } from 'react';
import { logError } from '@/services/errors';
import { Button, words } from '@/ui';
import { PondNotice } from './PondNotice';
import { t } from './strings';

/** Turns a crash into a way to start again. Games are saved answer by answer, so none is lost. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    logError('drawing a screen', error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <PondNotice mood="thinking" title={t('crashed')} detail={t('crashedDetail')}>
        <Button
          centered
          icon="refresh"
          label={words('retry')}
          onPress={() => this.setState({ crashed: false })}
        />
      </PondNotice>
    );
  }
}
