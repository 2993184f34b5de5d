import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Columns } from '../../../components/ui/Columns';
import { PillButton } from '../../../components/ui/PillButton';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { BeachTimeNote } from '../../../components/weather/BeachTimeNote';
import { DataFooter } from '../../../components/weather/DataFooter';
import { FreshnessBanner } from '../../../components/weather/FreshnessBanner';
import { getIssuedAt } from '../../../domain/comfort/staleness';
import type { Place } from '../../../domain/records/place';
import { useFormatter } from '../../../i18n/useFormatter';
import { PlaceSwitcherSheet } from '../../selection/components/PlaceSwitcherSheet';
import { SelectedPlaceGate } from '../../selection/components/SelectedPlaceGate';
import { openPlan } from '../../selection/openPlan';
import { CurrentConditionsCard } from '../components/CurrentConditionsCard';
import { DayList } from '../components/DayList';
import { ForecastSkeleton } from '../components/ForecastSkeleton';
import { HourSheet } from '../components/HourSheet';
import { HourTable } from '../components/HourTable';
import { MissingDataState } from '../components/MissingDataState';
import { SourceSheet } from '../components/SourceSheet';
import { UncoveredDateCard } from '../components/UncoveredDateCard';
import { useForecastScreen } from '../hooks/useForecastScreen';

function PlaceForecast({ place }: { place: Place }) {
  const format = useFormatter(place.timezone);
  const { t } = format;
  const { remote, content, date, today, scrollRef, sheetName, isTableExpanded, ...actions } =
    useForecastScreen(place);

  return (
    <ScreenFrame
      isTab
      hasColumns
      scrollRef={scrollRef}
      title={t('common.tabs.forecast')}
      subtitle={content ? undefined : place.name}
      action={
        content && (
          <PillButton
            icon={Info}
            label={t('forecast.source.button')}
            onPress={() => actions.openSheet('source')}
          />
        )
      }
    >
      {!content && !remote.problem && <ForecastSkeleton />}
      {!content && remote.problem && (
        <MissingDataState
          namespace="weather"
          problem={remote.problem}
          isRetrying={remote.isFetching}
          onPressRetry={remote.retry}
          onPressChangePlace={() => actions.openSheet('places')}
        />
      )}
      {content && (
        <>
          <FreshnessBanner remote={remote} issuedAt={getIssuedAt(content.input.forecast)} />
          <BeachTimeNote timezone={place.timezone} />
          <Columns
            start={
              <>
                <CurrentConditionsCard
                  place={place}
                  forecast={content.input.forecast}
                  onPressPlace={() => actions.openSheet('places')}
                />
                {content.table.rows.length > 0 ? (
                  <HourTable
                    table={content.table}
                    today={today}
                    format={format}
                    isExpanded={isTableExpanded}
                    onPressHour={actions.showHour}
                    onPressToggle={actions.toggleTable}
                  />
                ) : (
                  <UncoveredDateCard
                    date={date}
                    today={today}
                    onPressOpenPlan={() => openPlan(place.id, date)}
                  />
                )}
              </>
            }
            end={
              <>
                <DayList
                  summaries={content.summaries}
                  selectedDate={date}
                  today={today}
                  format={format}
                  onPressDate={actions.showDate}
                />
                <DataFooter
                  attributions={content.input.forecast.attributions}
                  isSimulated={content.input.forecast.simulated}
                />
              </>
            }
          />
          <SourceSheet
            place={place}
            forecast={content.input.forecast}
            date={date}
            isOpen={sheetName === 'source'}
            onClose={actions.closeSheet}
          />
          {content.selectedRow && (
            <HourSheet
              input={content.input}
              row={content.selectedRow}
              isOpen={sheetName === 'hour'}
              onClose={actions.closeSheet}
            />
          )}
        </>
      )}
      <PlaceSwitcherSheet isOpen={sheetName === 'places'} onClose={actions.closeSheet} />
    </ScreenFrame>
  );
}

export function ForecastScreen() {
  const { t } = useTranslation();
  return (
    <SelectedPlaceGate title={t('common.tabs.forecast')}>
      {(place) => <PlaceForecast place={place} />}
    </SelectedPlaceGate>
  );
}
