export { PickStudentsScreen } from './pick-students-screen';
export { EditPlanScreen, NewPlanScreen } from './plan-editor';
export { PlanField } from './plan-field';
export { PlanScreen } from './plan-screen';
export { PlansScreen } from './plans-screen';
export { StudentPlan } from './student-plan';
