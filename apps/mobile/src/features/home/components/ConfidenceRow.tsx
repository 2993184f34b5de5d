import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import type { ConfidenceLevel } from '../../../domain/forecast/types';
import { SourceSheet } from '../../forecast/components/SourceSheet';
import type { HomeInput } from '../model/types';

/** States the plan's confidence, and opens its sources and reasons. */
export function ConfidenceRow({ input, level }: { input: HomeInput; level: ConfidenceLevel }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={Info}
          title={t('forecast.source.button')}
          value={level === 'unknown' ? undefined : t(`weather.confidence.${level}`)}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      <SourceSheet
        place={input.place}
        forecast={input.forecast}
        date={input.date}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
