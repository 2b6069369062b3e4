export { ClientForm as default } from '~/components/clients/client-form';
