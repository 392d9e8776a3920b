import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CostField } from '../../components/CostField';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { CategoryField } from './components/CategoryField';
import { CooldownField } from './components/CooldownField';
import { DeleteItemButton } from './components/DeleteItemButton';
import { DiscardGuard } from './components/DiscardGuard';
import { EmojiField } from './components/EmojiField';
import { FormScrollView } from './components/FormScrollView';
import { NameField } from './components/NameField';
import { RunningCooldownBanner } from './components/RunningCooldownBanner';
import { useItemForm } from './useItemForm';

export function ItemFormScreen({
  route,
}: RootScreenProps<'ItemForm'>): ReactElement {
  const { t } = useTranslation();
  const itemId = route.params?.itemId;
  const form = useItemForm(itemId);
  const { fields, itemState } = form;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const nameRef = useRef<TextInput>(null);
  const cooldownRef = useRef<TextInput>(null);
  const costRef = useRef<TextInput>(null);
  const costHintKey =
    itemState && fields.isCostChanged ? 'changedHint' : 'hint';

  function submitForm(): void {
    setIsSubmitted(true);
    if (fields.input !== null) {
      Keyboard.dismiss();
      form.saveItem(fields.input);
    } else if (!fields.nameResult.isValid) {
      nameRef.current?.focus();
    } else if (!fields.cooldown.result.isValid) {
      cooldownRef.current?.focus();
    } else {
      costRef.current?.focus();
    }
  }

  return (
    <Screen
      leading="close"
      title={t(
        itemId === undefined ? 'itemForm.addTitle' : 'itemForm.editTitle',
      )}
      maxWidth="form"
      isScrollable={false}
      headerActions={
        itemState && (
          <DeleteItemButton
            name={itemState.item.name}
            onDelete={form.removeItem}
          />
        )
      }
      footer={
        <Button
          label={t(
            form.isDeletedElsewhere ? 'itemForm.saveAsNew' : 'common.save',
          )}
          onPress={submitForm}
        />
      }
    >
      <FormScrollView inputRefs={[cooldownRef, costRef]}>
        {form.isDeletedElsewhere && (
          <Banner
            icon="cloud-alert-outline"
            message={t('itemForm.deletedElsewhere')}
          />
        )}
        <EmojiField
          emoji={fields.emoji}
          onChange={emoji => fields.updateFields({ emoji })}
        />
        <NameField
          ref={nameRef}
          value={fields.name}
          result={fields.nameResult}
          isEmptyErrorHidden={!isSubmitted}
          onChangeText={name => fields.updateFields({ name })}
        />
        <CategoryField
          category={fields.category}
          onChange={fields.updateFields}
        />
        <CooldownField
          ref={cooldownRef}
          input={fields.cooldown}
          isEmptyErrorHidden={!isSubmitted}
        />
        {itemState && fields.cooldown.result.isValid && (
          <RunningCooldownBanner
            itemState={itemState}
            newSeconds={fields.cooldown.result.value}
          />
        )}
        <CostField
          ref={costRef}
          label={t('itemForm.cost.label')}
          input={fields.cost}
          isEmptyErrorHidden={!isSubmitted}
          formatHint={amount => t(`itemForm.cost.${costHintKey}`, { amount })}
        />
      </FormScrollView>
      <DiscardGuard
        hasChanges={fields.hasChanges}
        isCommitted={form.isCommitted}
      />
    </Screen>
  );
}
