export const paperAnswerRoutes = [];

export default [];
