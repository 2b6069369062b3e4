export { TemplateForm as default } from '~/components/consent/template-form';
