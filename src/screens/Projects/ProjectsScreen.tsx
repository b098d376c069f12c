import Folder from 'lucide-react-native/icons/folder';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { FilterChip } from '@/components/FilterChip';
import { NoResultsState } from '@/components/NoResultsState';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import type { Project } from '@/domain/schemas/project';
import { useSession } from '@/hooks/useSession';
import { spacing } from '@/theme/tokens';

import { OlderProjectsFooter } from './components/OlderProjectsFooter';
import { ProjectRow } from './components/ProjectRow';
import { useProjectSections } from './hooks/useProjectSections';

const SCOPES = ['all', 'mine'] as const;

export function ProjectsScreen() {
  const { t } = useTranslation();
  const { refresh } = useSession();
  const [searchText, setSearchText] = useState('');
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('all');
  const [isOlderRequested, setIsOlderRequested] = useState(false);
  const isSearching = searchText.trim() !== '';
  const { sections, status, older } = useProjectSections({
    searchText,
    isOwnOnly: scope === 'mine',
    includesOlder: isOlderRequested || isSearching,
  });

  return (
    <Screen
      title={t('projects.title')}
      body="fixed"
      toolbar={
        <>
          <SearchField
            label={t('projects.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <View style={styles.chips}>
            {SCOPES.map((option) => (
              <FilterChip
                key={option}
                label={t(`projects.${option}`)}
                isSelected={option === scope}
                onPress={() => setScope(option)}
              />
            ))}
          </View>
        </>
      }
    >
      <CardList
        sections={sections}
        renderItem={renderProject}
        onRefresh={refresh}
        scrollResetKey={`${scope}/${searchText}`}
        footer={
          status === 'ready' &&
          !(isSearching && older?.status === 'ready') && (
            <OlderProjectsFooter older={older} onRequest={() => setIsOlderRequested(true)} />
          )
        }
        empty={
          <QueryState isCompact status={status} onRetry={refresh}>
            {isSearching ? (
              <NoResultsState onClear={() => setSearchText('')} />
            ) : (
              <EmptyState
                isCompact
                icon={Folder}
                tone="pink"
                title={t(`projects.empty.${scope}.title`)}
                message={t(`projects.empty.${scope}.message`)}
              />
            )}
          </QueryState>
        }
      />
    </Screen>
  );
}

function renderProject(project: Project) {
  return <ProjectRow project={project} />;
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: spacing.sm },
});
