import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Hint } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Callout } from '../../components/common/Callout';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Column, Row } from '../../components/common/Stack';
import { isDuramax } from '../../constants/engineProfiles';
import { useItemDisplay } from '../../hooks/useItems';
import { getModuleName } from '../../services/obd/ecus';
import { describeCode } from '../../services/troubleCodes/describeCode';
import { selectVehicle } from '../../store/vehiclesSlice';
import { groupBy } from '../../utils/collections';
import { formatCount } from '../../utils/formatting';
import { formatValueWithUnit } from '../../utils/itemDisplay';

const KIND_BADGES = {
  stored: { text: 'Stored', tone: 'warning' },
  pending: { text: 'Pending', tone: 'accent' },
  permanent: { text: 'Permanent', tone: 'purple' },
};

function CodeRow({ code, kinds }) {
  return (
    <Column accessible gap={3} style={styles.code}>
      <Row gap={6} style={styles.codeHeader}>
        <AppText variant="heading" style={styles.codeName}>
          {code}
        </AppText>
        {kinds.map((kind) => (
          <Badge key={kind} {...KIND_BADGES[kind]} />
        ))}
      </Row>
      <AppText tone="secondary">{describeCode(code)}</AppText>
    </Column>
  );
}

function FrameValueRow({ itemId, value }) {
  const display = useItemDisplay(itemId);
  return <ListRow title={display.item.label} value={formatValueWithUnit(value, display)} />;
}

/** The codes of a scan by module, and its freeze frames. */
export function ScanResults({ scan }) {
  const moduleContext = {
    engineEcu: scan.engineEcu,
    isGmTruck: isDuramax(useSelector(selectVehicle)),
  };
  return (
    <>
      {scan.unlistedCount > 0 && (
        <Callout
          tone="warning"
          message={`The vehicle counts ${formatCount(scan.unlistedCount, 'stored code')} that it did not list. Scan again.`}
        />
      )}
      {[...groupBy(scan.codes, ({ ecu }) => ecu)].map(([ecu, codes]) => (
        <Fragment key={ecu}>
          <SectionHeader title={getModuleName(ecu, moduleContext)} />
          <ListCard>
            {codes.map(({ code, kinds }) => (
              <CodeRow key={code} code={code} kinds={kinds} />
            ))}
          </ListCard>
        </Fragment>
      ))}
      {scan.freezeFrames.map(({ ecu, code, values }) => (
        <Fragment key={`${ecu}:${code}`}>
          <SectionHeader title="Freeze frame">
            <Hint>When {code} was set</Hint>
          </SectionHeader>
          <ListCard>
            {values.map((frameValue) => (
              <FrameValueRow key={frameValue.itemId} {...frameValue} />
            ))}
            {values.length === 0 && <ListRow title="No values were stored" />}
          </ListCard>
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  code: { paddingVertical: 12 },
  codeHeader: { flexWrap: 'wrap' },
  codeName: { flexGrow: 1 },
});
