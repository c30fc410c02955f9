import type { ErrorBoundaryProps } from 'expo-router';

import { isHeldElsewhere, storageFaultOf } from '@/core/storageFault';
import { commonText, storageFaultText } from '@/i18n/common';
import { rootText } from '@/i18n/root';
import { Page } from '@/ui/components/Page';
import { PageMessage } from '@/ui/components/PageMessage';

import { AppFrame } from './AppFrame';

function FaultPage({ retry, ...words }: { title: string; body: string; retry(): void }) {
  return (
    <Page title={rootText.appName}>
      <PageMessage
        {...words}
        icon="alert-circle-outline"
        tone="danger"
        action={{ label: commonText.retry, kind: 'primary', onPress: retry }}
      />
    </Page>
  );
}

export function CannotOpenPage({ error, retry }: { error: unknown; retry(): void }) {
  const body = isHeldElsewhere(error)
    ? rootText.heldElsewhere
    : storageFaultText[storageFaultOf(error)];
  return <FaultPage title={rootText.cannotOpen} body={body} retry={retry} />;
}

/** Replaces the whole root layout, so it brings its own frame. */
export function CrashPage({ retry }: ErrorBoundaryProps) {
  return (
    <AppFrame>
      <FaultPage {...rootText.crashed} retry={retry} />
    </AppFrame>
  );
}
