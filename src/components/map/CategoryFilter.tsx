import { xor } from 'es-toolkit';
import { ScrollView, StyleSheet } from 'react-native';
import { t } from '../../i18n';
import {
  RESOURCE_CATEGORIES,
  type ResourceCategory,
} from '../../models/resource';
import { SPACING } from '../../theme';
import { Chip } from '../common/Chip';
import { CATEGORY_STYLES } from './categoryStyles';

interface CategoryFilterProps {
  /** Empty means every category. */
  categories: ResourceCategory[];
  onChange(categories: ResourceCategory[]): void;
}

export function CategoryFilter({ categories, onChange }: CategoryFilterProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      <Chip
        role="checkbox"
        text={t('resources.allCategories')}
        isSelected={categories.length === 0}
        onPress={() => onChange([])}
      />
      {RESOURCE_CATEGORIES.map(category => (
        <Chip
          key={category}
          role="checkbox"
          icon={CATEGORY_STYLES[category].icon}
          text={t(`resources.categories.${category}`)}
          isSelected={categories.includes(category)}
          onPress={() => onChange(xor(categories, [category]))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
