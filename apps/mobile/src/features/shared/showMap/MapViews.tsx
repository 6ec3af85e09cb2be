import type { MapVendor } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { TabStrip } from '../../../components/ui';
import { hasPlan, placedTables } from '../floorPlan/marks';
import { BinderBrowser } from './BinderBrowser';
import type { Choice, MapProps } from './Details';
import type { Heading } from './heading';
import { PlanView } from './PlanView';
import { MostWanted, VendorList } from './VendorLists';

const VIEWS = ['plan', 'vendors', 'wanted', 'binders'] as const;

/** The map's four views. Whatever is chosen in a list is shown on the plan. */
export function MapViews({ heading, ...mapProps }: MapProps & { heading: Heading | undefined }): ReactElement {
  const { t } = useTranslation('floor');
  const { map, showId } = mapProps;
  const [view, setView] = useState<(typeof VIEWS)[number]>(heading || hasPlan(map) ? 'plan' : 'vendors');
  const [choice, setChoice] = useState<Choice>();
  const [centred, setCentred] = useState<string>();

  function reveal(chosen: Choice): void {
    Keyboard.dismiss();
    setChoice(chosen);
    setCentred(chosen.label);
    setView('plan');
  }
  function resume(): void {
    setChoice(undefined);
    setCentred(undefined);
  }
  const revealVendor = ({ id, tables }: MapVendor): void =>
    reveal({ vendorId: id, label: placedTables(map, tables)[0]?.label ?? tables[0] });

  return (
    <>
      <TabStrip tabs={VIEWS.map((key) => ({ key, label: t(`map.tabs.${key}`) }))} value={view} onChange={setView} />
      {view === 'plan' && (
        <PlanView
          {...mapProps}
          heading={heading}
          choice={choice}
          centred={centred}
          onChoose={setChoice}
          onResume={resume}
          onSeeVendors={() => setView('vendors')}
          onNavigate={(offer) => {
            resume();
            mapProps.onNavigate(offer);
          }}
        />
      )}
      {view === 'vendors' && <VendorList vendors={map.vendors} onChoose={revealVendor} />}
      {view === 'wanted' && <MostWanted showId={showId} vendors={map.vendors} onChoose={revealVendor} />}
      {view === 'binders' && <BinderBrowser map={map} onChoose={(label) => reveal({ label })} />}
    </>
  );
}
