export { QuizzesScreen as default } from '@/features/quizzes/QuizzesScreen';
