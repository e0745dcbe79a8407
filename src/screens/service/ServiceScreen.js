import { Fragment } from 'react';
import { useSelector } from 'react-redux';
import { Badge } from '../../components/common/Badge';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { QueryStatus } from '../../components/common/QueryStatus';
import { ListScreen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { ConnectionChip } from '../../components/connection/ConnectionChip';
import { ConnectionNotice } from '../../components/connection/ConnectionNotice';
import { useServices } from '../../contexts/ServicesContext';
import { useRecords } from '../../hooks/useQuery';
import { getDefinition } from '../../services/procedures/procedureCatalog';
import { selectCommandFile } from '../../store/commandFileSlice';
import { formatDateTime } from '../../utils/dates';
import { RUN_STATUSES } from './runStatuses';
import { useProcedures } from './useProcedures';

const GROUPS = [
  { title: 'Guided tests', tone: 'success', modules: [undefined] },
  { title: 'Engine and transmission', tone: 'accent', modules: ['engine', 'transmission'] },
  { title: 'Body controls', tone: 'teal', modules: ['body'] },
];
const BLOCKER_SUBTITLES = {
  noCommands: 'Needs a command file',
  profileMismatch: 'The VIN shows another engine',
};

function renderRun({ procedureId, createdAt, status, message }) {
  return (
    <ListRow
      title={getDefinition(procedureId).title}
      subtitle={`${formatDateTime(createdAt)}\n${message}`}
      trailing={<Badge {...RUN_STATUSES[status]} />}
    />
  );
}

export function ServiceScreen({ navigation }) {
  const procedures = useProcedures();
  const commandFile = useSelector(selectCommandFile);
  const query = useRecords(useServices().procedures.runs);

  function renderGroup({ title, tone, modules }) {
    const members = procedures.filter(({ module }) => modules.includes(module));
    if (members.length === 0) return null;
    return (
      <Fragment key={title}>
        <SectionHeader title={title} />
        <ListCard>
          {members.map((procedure) => (
            <ListRow
              key={procedure.id}
              icon={procedure.icon}
              tone={procedure.blocker ? 'neutral' : tone}
              title={procedure.title}
              subtitle={BLOCKER_SUBTITLES[procedure.blocker] ?? procedure.summary}
              onPress={() => navigation.navigate('Procedure', { procedureId: procedure.id })}
            />
          ))}
        </ListCard>
      </Fragment>
    );
  }

  return (
    <ListScreen
      title="Service"
      isTab
      right={<ConnectionChip />}
      entries={query.data}
      renderEntry={renderRun}
    >
      <ConnectionNotice purpose="run a procedure" />
      {GROUPS.map(renderGroup)}
      <ListCard>
        <ListRow
          icon="file-cog"
          tone="purple"
          title="Command file"
          subtitle={commandFile?.fileName ?? 'None imported'}
          onPress={() => navigation.navigate('CommandFile')}
        />
      </ListCard>
      <SectionHeader title="History" />
      <QueryStatus query={query}>
        <ListCard>
          <ListRow
            icon="history"
            tone="neutral"
            title="No runs yet"
            subtitle="Every run is saved here."
          />
        </ListCard>
      </QueryStatus>
    </ListScreen>
  );
}
