// A sheet for ticking skills, a module at a time or by searching them all.
import { moduleIds, type ModuleId } from '@middlewater/core/modules';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SearchField } from '@/components/skills/SearchField';
import { Button } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { modules } from '@/content/modules';
import { skillsIn } from '@/content/skills';
import { searchSkills } from '@/services/skills/search';

const mostMatches = 20;
const moduleOptions = moduleIds.map((id) => ({
  value: id,
  label: modules[id].title.replace(/ .*/, ''),
  spoken: modules[id].title,
}));

interface Props {
  chosen: readonly string[];
  onToggle: (id: string) => void;
  onClose: () => void;
}

export function SkillPicker({ chosen, onToggle, onClose }: Props) {
  const [query, setQuery] = useState('');
  const [moduleId, setModuleId] = useState<ModuleId>('mindfulness');
  // The sheet stays at its full height, so the search field does not move as the matches come and go.
  const minHeight = useWindowDimensions().height * 0.7;
  const isSearching = query.trim() !== '';
  const listed = isSearching ? searchSkills(query).slice(0, mostMatches) : skillsIn(moduleId);
  return (
    <Sheet
      open
      title="Skills used"
      onClose={onClose}
      footer={
        <Button label={chosen.length > 0 ? `Done, ${chosen.length} ticked` : 'Done'} onPress={onClose} />
      }
    >
      <SearchField label="Search skills" placeholder="Search skills" value={query} onChangeText={setQuery} />
      {!isSearching && (
        <Segments label="Module" options={moduleOptions} value={moduleId} onChange={setModuleId} />
      )}
      <View style={{ minHeight }}>
        {listed.map(({ id, title }) => (
          <Toggle
            key={id}
            role="checkbox"
            label={title}
            on={chosen.includes(id)}
            onChange={() => onToggle(id)}
          />
        ))}
        {listed.length === 0 && <Text ink="muted">No skill matches that. You might try another word.</Text>}
      </View>
    </Sheet>
  );
}
