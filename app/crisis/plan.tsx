export { PlanScreen as default } from '@/components/safetyPlan/PlanScreen';
