import { memo } from 'react';
import { useController } from 'react-hook-form';

import { countCharacters } from '../../lib/fieldSchemas';
import { formatNumber } from '../../lib/formatText';
import { colors } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Field } from './Field';
import { TextBox } from './TextBox';

const COUNTER_THRESHOLD = 0.9;

function CharacterCounter({ text, limit }) {
  const count = countCharacters(text);
  return (
    count >= limit * COUNTER_THRESHOLD && (
      <AppText variant="caption" color={count > limit ? colors.error : colors.textSecondary}>
        {formatNumber(count)} / {formatNumber(limit)}
      </AppText>
    )
  );
}

/**
 * `characterLimit` shows a counter near the limit. The input has no `maxLength`, which would cut
 * pasted text without a word; the form's schema refuses the excess instead.
 */
export const TextField = memo(function TextField({
  control,
  name,
  label,
  icon,
  characterLimit,
  style,
  ...props
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} icon={icon} error={error} style={style}>
      <TextBox
        ref={ref}
        label={label}
        value={value}
        error={Boolean(error)}
        onChangeText={onChange}
        onBlur={onBlur}
        {...props}
      />
      {characterLimit && <CharacterCounter text={value} limit={characterLimit} />}
    </Field>
  );
});
