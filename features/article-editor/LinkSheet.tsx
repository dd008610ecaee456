import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Sheet } from '@/components/Sheet';
import { useSheet } from '@/components/SheetContext';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { parseLinkAddress } from './parseLinkAddress';
import type { EditCommand, ToolbarState } from './protocol';

export interface LinkDraft {
  /** The link that was being edited, or null for a new one. */
  linkHref: string | null;
  address: string;
  text: string;
}

interface LinkFormProps extends Pick<ToolbarState, 'linkHref' | 'hasSelectedText'> {
  /** Held by the caller, so that closing the sheet discards nothing. */
  draft: LinkDraft | undefined;
  onChangeDraft: (draft: LinkDraft) => void;
  /** Called after the sheet has closed. */
  onSubmit: (command: EditCommand) => void;
}

function LinkForm({ linkHref, hasSelectedText, draft, onChangeDraft, onSubmit }: LinkFormProps) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const { address, text } =
    draft?.linkHref === linkHref ? draft : { address: linkHref ?? '', text: '' };
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const href = parseLinkAddress(address);

  function submitLink() {
    setHasSubmitted(true);
    if (href)
      closeSheet(() => onSubmit({ name: 'setLink', href, text: text.trim() || address.trim() }));
  }

  return (
    <View className="gap-4 pt-2">
      <FormField
        label={t('articleEditor.link.address')}
        placeholder={t('articleEditor.link.addressPlaceholder')}
        value={address}
        error={hasSubmitted && !href ? t('articleEditor.link.invalidAddress') : undefined}
        autoFocus
        autoCapitalize="none"
        autoComplete="url"
        autoCorrect={false}
        inputMode="url"
        returnKeyType="done"
        onChangeText={(value) => onChangeDraft({ linkHref, address: value, text })}
        onSubmitEditing={submitLink}
      />
      {!linkHref && !hasSelectedText && (
        <FormField
          label={t('articleEditor.link.text')}
          value={text}
          returnKeyType="done"
          onChangeText={(value) => onChangeDraft({ linkHref, address, text: value })}
          onSubmitEditing={submitLink}
        />
      )}
      <View className="gap-1 pt-1">
        <Button label={t('common.save')} onPress={submitLink} />
        {linkHref ? (
          <Button
            variant="ghost"
            label={t('articleEditor.link.remove')}
            onPress={() => closeSheet(() => onSubmit({ name: 'removeLink' }))}
          />
        ) : null}
      </View>
    </View>
  );
}

export function LinkSheet({ onClose, ...formProps }: LinkFormProps & { onClose: () => void }) {
  const { t } = useTranslation();

  return (
    <Sheet
      title={t(formProps.linkHref ? 'articleEditor.link.edit' : 'articleEditor.link.add')}
      onClose={onClose}
    >
      <LinkForm {...formProps} />
    </Sheet>
  );
}
