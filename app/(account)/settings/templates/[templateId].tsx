import { useLocalSearchParams } from 'expo-router';

import { TemplateForm } from '~/components/consent/template-form';

export default function TemplateRoute() {
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  return <TemplateForm templateId={templateId} />;
}
