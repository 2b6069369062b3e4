export { RecentlyDeletedScreen as default } from '~/components/clients/recently-deleted-screen';
