import { MedicalHistoryForm } from '~/components/medical/medical-history-form';
import { createClientRoute } from '~/components/shell/route-params';

export default createClientRoute(MedicalHistoryForm);
