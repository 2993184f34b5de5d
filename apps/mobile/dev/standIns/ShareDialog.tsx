import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { Text } from '../../src/components/ui/Text';
import type { SharedLink } from '../../src/platform/linkSharing';
import { spacing } from '../../src/theme/tokens';
import { PreviewDialog } from '../components/PreviewDialog';

const useShareStore = create<{ link: SharedLink | null }>(() => ({ link: null }));

export function showShareDialog(link: SharedLink): Promise<void> {
  useShareStore.setState({ link });
  return Promise.resolve();
}

function closeDialog() {
  useShareStore.setState({ link: null });
}

export function ShareDialog() {
  const { t } = useTranslation();
  const { link } = useShareStore();
  if (!link) return null;
  return (
    <PreviewDialog title={t('sharing.share.button')} onClose={closeDialog}>
      <Card variant="gradient" style={{ gap: spacing.xs }}>
        <Text variant="bodyStrong">{link.message}</Text>
        <Text testID="shared-url" variant="caption" color="textSecondary" selectable>
          {link.url}
        </Text>
      </Card>
      <Button
        icon={Copy}
        label="Copy link"
        onPress={() => void navigator.clipboard.writeText(link.url).then(closeDialog)}
      />
      <Button variant="tonal" label="Open as the recipient" onPress={() => window.open(link.url)} />
      <Button variant="text" label={t('common.close')} onPress={closeDialog} />
    </PreviewDialog>
  );
}
