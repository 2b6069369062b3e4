export { TemplateListScreen as default } from '~/components/consent/template-list-screen';
