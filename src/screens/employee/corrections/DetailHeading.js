export { PageHeading as DetailHeading } from '../../../components/PageHeading';
