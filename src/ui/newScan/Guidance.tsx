import { useWindowDimensions } from 'react-native';

import type { ScanMode } from '@/core/photoRules';
import { useExtractionBlock } from '@/hooks/extraction';
import { newScanText } from '@/i18n/newScan';
import { Notice } from '@/ui/components/Notice';

import { Problems, type Problem } from './Problems';

const TIP_ICONS = { standard: 'crop-free', advanced: 'rotate-360' } as const;
// In a lower window the tip's body would push the strip out of sight.
const ROOMY_HEIGHT = 640;

/** What the user most needs to know. The mode's tip gives way to anything more pressing. */
export function Guidance({ mode, problems }: { mode: ScanMode; problems: Problem[] }) {
  const block = useExtractionBlock();
  const { height, fontScale } = useWindowDimensions();
  const { title, body } = newScanText.tips[mode];
  const roomy = height / fontScale >= ROOMY_HEIGHT;

  return (
    <>
      <Problems problems={problems} />
      {block && <Notice tone="warning" icon="cloud-off-outline" {...newScanText.blocks[block]} />}
      {!block && problems.length === 0 && (
        <Notice
          tone="neutral"
          icon={TIP_ICONS[mode]}
          title={title}
          body={roomy ? body : undefined}
        />
      )}
    </>
  );
}
