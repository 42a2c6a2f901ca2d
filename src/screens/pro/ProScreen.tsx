import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { PRO_FEATURES } from '@/components/pro/proFeatures';
import { ProOffer } from '@/components/pro/ProOffer';
import { ProStatement } from '@/components/pro/ProStatement';
import { PurchaseButtons } from '@/components/pro/PurchaseButtons';
import { requestChoiceIfSeveral } from '@/components/sheets/requestChoice';
import { requestConfirmation } from '@/components/sheets/requestConfirmation';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import type { Option } from '@/components/ui/option';
import { Row } from '@/components/ui/Row';
import { useSeasonPlants } from '@/hooks/usePlants';
import { useSelectedSeason } from '@/hooks/useSeason';
import type { PlantSummary } from '@/lib/domain/pumpkinSummary';
import { ScreenHeader } from '@/navigation/ScreenHeader';
import { useIsPro } from '@/stores/entitlementStore';
import { useAccount } from '@/stores/sessionStore';

import { ProTiles } from './ProTiles';

type ToolSubject = 'plant' | 'pumpkin';

function listSubjectOptions(noun: ToolSubject, plants: PlantSummary[]): Option<string>[] {
  if (noun === 'plant') return plants.map(({ plant }) => ({ value: plant.id, label: plant.name }));
  return plants.flatMap(({ plant, pumpkins }) =>
    pumpkins.map(({ pumpkin }) => ({ value: pumpkin.id, label: pumpkin.label, description: plant.name })),
  );
}

/** Returns the id of the only plant or pumpkin, and asks which when there are several. */
async function chooseSubjectId(noun: ToolSubject, plants: PlantSummary[]): Promise<string | undefined> {
  const options = listSubjectOptions(noun, plants);
  if (options.length === 0) {
    const isConfirmed = await requestConfirmation({
      title: `No ${noun}s this season`,
      message: `Add a ${noun} in the Garden first.`,
      confirmLabel: 'Go to the Garden',
    });
    if (isConfirmed) router.navigate('/');
    return undefined;
  }
  return requestChoiceIfSeveral(`Which ${noun}?`, options);
}

function UnlockedHub(): ReactElement {
  const isGuest = useAccount()?.email === null;
  const { data: plants, refetch } = useSeasonPlants(useSelectedSeason());

  async function openTool(noun: ToolSubject, routeName: string): Promise<void> {
    const id = await chooseSubjectId(noun, plants ?? (await refetch()).data ?? []);
    if (id !== undefined) router.navigate(`/${noun}s/${id}/${routeName}`);
  }

  return (
    <Screen>
      <ScreenHeader title="Pro" />
      <ScrollBody>
        <ProStatement text={'Unlocked.\nYours for life.'} />
        <ProTiles />
        <List>
          <Row {...PRO_FEATURES.export} onPress={() => router.navigate('/export')} />
          <Row {...PRO_FEATURES.chart} onPress={() => openTool('pumpkin', 'chart')} />
          <Row {...PRO_FEATURES.photoEstimate} onPress={() => openTool('pumpkin', 'photo-estimate')} />
          <Row {...PRO_FEATURES.plantDoctor} onPress={() => openTool('plant', 'doctor')} />
        </List>
        {isGuest && <Notice message="Add an e-mail in Settings to have Pro and your garden on your other devices." />}
        <PurchaseButtons />
      </ScrollBody>
    </Screen>
  );
}

export function ProScreen(): ReactElement {
  return useIsPro() ? <UnlockedHub /> : <ProOffer />;
}
