import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type CafeSetup, SETUP_STEPS, type SetupStep } from '@/lib/cafe/setup';
import { useLocale } from '@/locales/useLocale';
import { layout } from '@/theme/layout';

import { HeroCard } from '../editor/HeroCard';
import { Illustration } from '../illustrations/Illustration';
import { StarterMenuButtons } from '../menuEditor/StarterMenuButtons';
import { Button } from '../ui/Button';
import { ProportionBar } from '../ui/charts/ProportionBar';
import type { IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Column } from '../ui/Stack';

const STEP_ICONS: Record<SetupStep, IconName> = {
  address: 'storefront',
  hours: 'time',
  menu: 'cafe',
};

/** The first run: it leads an operator through address, hours and menu. */
export function SetupChecklist({ setup }: { setup: CafeSetup }): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { completedSteps, starterMenu } = setup;
  const nextStep = SETUP_STEPS.find((step) => !completedSteps.includes(step));
  const openStep: Record<SetupStep, () => void> = {
    address: () => navigation.navigate('CafeProfile'),
    hours: () => navigation.navigate('CafeHours'),
    menu: () => navigation.navigate('OperatorTabs', { screen: 'MenuEditor' }),
  };

  return (
    <Column gap="lg" style={styles.checklist}>
      <HeroCard
        label={t('cafeSetup.progress', {
          doneCount: completedSteps.length,
          stepCount: SETUP_STEPS.length,
        })}
        title={t('cafeSetup.title')}
        message={t('cafeSetup.message')}
        picture={<Illustration name="latteMacchiato" size={84} />}
      >
        <ProportionBar fraction={completedSteps.length / SETUP_STEPS.length} />
      </HeroCard>
      <ListGroup>
        {SETUP_STEPS.map((step) => {
          const isCompleted = completedSteps.includes(step);
          const isLocked = nextStep === 'address' && step !== 'address';
          const pendingTone = step === nextStep ? 'accent' : 'muted';
          return (
            <ListRow
              key={step}
              icon={isCompleted ? 'checkmark' : STEP_ICONS[step]}
              tone={isCompleted ? 'success' : pendingTone}
              title={t(`cafeSetup.steps.${step}`)}
              subtitle={isCompleted ? t('cafeSetup.done') : t(`cafeSetup.hints.${step}`)}
              onPress={isLocked ? undefined : openStep[step]}
            />
          );
        })}
      </ListGroup>
      {nextStep === 'address' && (
        <Button label={t('cafeSetup.addAddress')} onPress={openStep.address} />
      )}
      {nextStep === 'hours' && <Button label={t('cafeSetup.addHours')} onPress={openStep.hours} />}
      {nextStep === 'menu' && <StarterMenuButtons starterMenu={starterMenu} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  checklist: { width: '100%', maxWidth: layout.columnWidth, alignSelf: 'center' },
});
