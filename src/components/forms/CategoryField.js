import { memo } from 'react';
import { useController } from 'react-hook-form';

import { CATEGORIES, CATEGORY_IDS } from '../../features/categories/categories';
import { categoryColors } from '../../theme/tokens';
import { ChipGroup } from './Chip';
import { Field } from './Field';

export const CATEGORY_OPTIONS = CATEGORY_IDS.map((category) => ({
  ...CATEGORIES[category],
  value: category,
  iconColor: categoryColors[category],
}));

export const CategoryField = memo(function CategoryField({ control }) {
  const { field } = useController({ control, name: 'category' });
  return (
    <Field label="Category">
      <ChipGroup
        label="Category"
        options={CATEGORY_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
});
