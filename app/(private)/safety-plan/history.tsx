export { PlanHistoryScreen as default } from '@/components/safetyPlan/PlanHistoryScreen';
