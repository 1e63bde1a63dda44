export {PlanFormScreen} from './PlanFormScreen';
export {PlanScreen} from './PlanScreen';
