import { usePermissions } from '@/hooks/permissions';
import { newScanText } from '@/i18n/newScan';
import { Notice, StorageFaultNotice } from '@/ui/components/Notice';

/** An `Error` is a failure of storage. */
export type Problem = keyof typeof newScanText.problems | Error;

/** What went wrong in the user's last action. */
export function Problems({ problems }: { problems: Problem[] }) {
  const { openSettings } = usePermissions();

  return problems.map((problem) => {
    if (typeof problem !== 'string') {
      return <StorageFaultNotice key="storage" title={newScanText.notSaved} error={problem} />;
    }
    const denied = problem === 'cameraDenied' || problem === 'libraryDenied';
    return (
      <Notice
        key={problem}
        tone="danger"
        icon="alert-circle-outline"
        {...newScanText.problems[problem]}
        action={denied ? { label: newScanText.openSettings, onPress: openSettings } : undefined}
      />
    );
  });
}
