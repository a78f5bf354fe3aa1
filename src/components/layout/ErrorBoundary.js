import { t } from 'i18next';
import { Component } from 'react';
import Button from '../ui/Button.js';
import EmptyState from '../lists/EmptyState.js';
import Screen from './Screen.js';

export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    return this.state.hasFailed ? (
      <Screen title={t('app.name')}>
        <EmptyState
          icon="alert-circle-outline"
          title={t('states.crashed')}
          hint={t('states.crashedHint')}
        >
          <Button
            label={t('common.retry')}
            onPress={() => this.setState({ hasFailed: false })}
          />
        </EmptyState>
      </Screen>
    ) : (
      this.props.children
    );
  }
}
