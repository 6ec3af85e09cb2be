import { wares, type MapVendor, type Ware } from '@card-show/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ChoiceRow, TabStrip } from '../../../components/ui';
import { space } from '../../../theme';
import { sellersOf, wareOption } from '../directory/wareWords';
import { hasPlan, placedTables } from '../floorPlan/marks';
import { BinderBrowser } from './BinderBrowser';
import type { Choice, MapProps } from './Details';
import type { Heading } from './heading';
import { PlanView } from './PlanView';
import { MostWanted, VendorList } from './VendorLists';

const VIEWS = ['plan', 'vendors', 'wanted', 'binders'] as const;

interface Props extends MapProps {
  heading: Heading | undefined;
  /** Opens with the tables that sell this marked. */
  sells: Ware | undefined;
}

/** The map's four views. Whatever is chosen in a list is shown on the plan. */
export function MapViews({ heading, sells, ...mapProps }: Props): ReactElement {
  const { t } = useTranslation(['floor', 'directory']);
  const { map, showId } = mapProps;
  const [view, setView] = useState<(typeof VIEWS)[number]>(heading || hasPlan(map) ? 'plan' : 'vendors');
  const [choice, setChoice] = useState<Choice>();
  const [centred, setCentred] = useState<string>();
  const [wanted, setWanted] = useState(sells);
  const sold = useMemo(() => wares.filter((one) => sellersOf(one, map.vendors).length > 0), [map.vendors]);
  // On the way to a table, the plan needs the room.
  const canFilter = sold.length > 0 && (view === 'vendors' || (view === 'plan' && !heading && hasPlan(map)));
  const ware = canFilter ? sold.find((one) => one === wanted) : undefined;
  const vendors = useMemo(() => (ware ? sellersOf(ware, map.vendors) : map.vendors), [ware, map.vendors]);
  const options = [...sold.filter((one) => one === sells), ...sold.filter((one) => one !== sells)].map(wareOption);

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

  function toggleWare(tapped: Ware): void {
    resume();
    setWanted(tapped === ware ? undefined : tapped);
  }
  const filter = canFilter ? (
    <ChoiceRow scroll label={t('directory:filter')} options={options} value={ware} onChange={toggleWare} />
  ) : undefined;

  return (
    <>
      <TabStrip tabs={VIEWS.map((key) => ({ key, label: t(`map.tabs.${key}`) }))} value={view} onChange={setView} />
      {view === 'plan' && filter && <View style={styles.filter}>{filter}</View>}
      {view === 'plan' && (
        <PlanView
          {...mapProps}
          heading={heading}
          ware={ware}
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
      {view === 'vendors' && <VendorList vendors={vendors} filter={filter} onChoose={revealVendor} />}
      {view === 'wanted' && <MostWanted showId={showId} vendors={map.vendors} onChoose={revealVendor} />}
      {view === 'binders' && <BinderBrowser map={map} onChoose={(label) => reveal({ label })} />}
    </>
  );
}

const styles = StyleSheet.create({ filter: { paddingHorizontal: space.gutter, paddingTop: space.sm } });
