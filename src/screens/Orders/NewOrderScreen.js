import { createOrder } from '@estatecrew/domain/orders/commands.js';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import PhotoField from '../../components/PhotoField.js';
import Screen from '../../components/Screen.js';
import TextField from '../../components/TextField.js';
import { useForm } from '../../hooks/useForm.js';
import { goBack } from '../../navigation/navigate.js';
import { useWorkspace } from '../../store/context.js';

export default function NewOrderScreen() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const form = useForm({
    draftKey: 'newOrder',
    initialValues: {
      type: 'repair',
      priority: 'normal',
      title: '',
      photoKeys: [],
    },
    onSubmit: payload =>
      workspace.dispatch(createOrder, { payload }).then(goBack),
  });
  return (
    <Screen
      title={t('screens.NewOrder')}
      form={form}
      footer={<Button grow label={t('common.save')} onPress={form.submit} />}
    >
      <Card>
        <TextField form={form} name="title" label={t('orders.fields.title')} />
        <PhotoField form={form} isOptional />
      </Card>
    </Screen>
  );
}
