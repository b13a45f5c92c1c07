import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { getAllTokens, type MomentForm } from '../../domain/capture/momentForm';
import { RowGroup } from '../../ui/Card';
import { TextField } from './TextField';
import { TimeField } from './TimeField';
import { TokenField } from './TokenField';

interface ActivationProps<Name> {
  name: Name;
  isActive: boolean;
  onFocus: () => void;
}

export function DetailFields(): ReactElement {
  // A field stays active until another gains focus, so a tap on a suggestion never hides it first.
  const [activeName, setActiveName] = useState<keyof MomentForm>();
  const [category, grapes] = useWatch<MomentForm, ['category', 'grapes']>({
    name: ['category', 'grapes'],
  });
  const hasGrapesField =
    category === 'wine' || activeName === 'grapes' || getAllTokens(grapes).length > 0;

  function bindField<Name extends keyof MomentForm>(name: Name): ActivationProps<Name> {
    return { name, isActive: name === activeName, onFocus: () => setActiveName(name) };
  }

  return (
    <>
      <RowGroup>
        <TimeField />
        <TextField label="Venue" {...bindField('venue')} />
        <TokenField label="People" placeholder="Add people" {...bindField('people')} />
        <TokenField label="Tags" placeholder="Add tags" {...bindField('tags')} />
      </RowGroup>
      <RowGroup>
        <TextField label="Producer" {...bindField('producer')} />
        {hasGrapesField && (
          <TokenField label="Grapes" placeholder="Add grapes" {...bindField('grapes')} />
        )}
        <TextField label="Style" {...bindField('style')} />
        <TextField label="Region" {...bindField('region')} />
        <TextField label="Vintage" keyboardType="number-pad" {...bindField('vintage')} />
        <TextField label="Price" keyboardType="numbers-and-punctuation" {...bindField('price')} />
      </RowGroup>
    </>
  );
}
