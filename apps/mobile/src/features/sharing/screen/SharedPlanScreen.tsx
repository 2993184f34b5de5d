import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FAIR_SCENE } from '../../../components/scene/sceneState';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { useScreenLayout } from '../../../components/ui/useScreenLayout';
import { useGoBack } from '../../../hooks/useGoBack';
import { size } from '../../../theme/tokens';
import { HomeScrollView } from '../../home/components/HomeScrollView';
import { HomeSkeleton } from '../../home/components/HomeSkeleton';
import { LinkProblemNotice } from '../components/LinkProblemNotice';
import { PreviewHeader } from '../components/PreviewHeader';
import { useSharedPlan } from '../hooks/useSharedPlan';
import { SharedPlanView } from './SharedPlanView';

export function SharedPlanScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const { getSidePadding } = useScreenLayout();
  const { token } = useLocalSearchParams<{ token: string }>();
  const { sharedPlan, problem, isFetching, retry } = useSharedPlan(token);

  if (sharedPlan) return <SharedPlanView key={token} sharedPlan={sharedPlan} />;
  if (problem) {
    return (
      <ScreenFrame title={t('sharing.title')} onPressBack={goBack}>
        <LinkProblemNotice
          problem={problem}
          isRetrying={isFetching}
          onPressRetry={retry}
          onPressHome={() => router.dismissTo('/')}
        />
      </ScreenFrame>
    );
  }
  return (
    <HomeScrollView>
      <PreviewHeader
        scene={FAIR_SCENE}
        title={t('sharing.title')}
        subtitle={t('common.loading')}
        onPressClose={goBack}
      />
      <View style={{ paddingHorizontal: getSidePadding(size.twoColumnMax) }}>
        <HomeSkeleton />
      </View>
    </HomeScrollView>
  );
}
