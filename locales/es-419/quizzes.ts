import type { quizzes as source } from '../en-US/quizzes';
import type { Translation } from '../Translation';

export const quizzes: Translation<typeof source> = {
  heading: 'Trivias',
  tileHint: 'De %{questionCount} preguntas',
  rules: '%{questionCount} preguntas · %{secondsPerQuestion} segundos cada una',
  notPlayed: 'Sin jugar',
  bestScore: 'Récord: %{score}',
  emptyTitle: 'Aún no hay trivias',
  emptyMessage: 'Desliza hacia abajo para buscar nuevas.',
  play: 'Jugar',
  playAgain: 'Jugar de nuevo',
  questionNumber: 'Pregunta %{number} de %{total}',
  secondsLeft: {
    zero: 'No queda tiempo',
    one: 'Queda 1 segundo',
    other: 'Quedan %{count} segundos',
  },
  outcomes: {
    correct: '¡Correcto!',
    wrong: 'Incorrecto',
    timeout: 'Se acabó el tiempo',
  },
  announcements: {
    correct: '¡Correcto! Es %{option}.',
    wrong: 'Incorrecto. Es %{option}.',
    timeout: 'Se acabó el tiempo. Es %{option}.',
  },
  gradedOption: {
    correct: 'Respuesta correcta: %{option}',
    wrong: 'Respuesta incorrecta: %{option}',
  },
  ownAnswer: 'Tu respuesta: %{option}',
  exit: {
    title: '¿Salir de la trivia?',
    message: 'Esta partida no contará. El tiempo sigue corriendo mientras decides.',
    confirm: 'Salir de la trivia',
    cancel: 'Seguir jugando',
  },
  scoreTiers: {
    perfect: '¡Toma perfecta!',
    great: 'Ovación de pie',
    good: 'Bien jugado',
    low: '¿Otra toma?',
  },
  ownScore: 'Lograste %{score} puntos',
  correctCount: 'Acertaste %{correctCount} de %{questionCount}',
  points: '%{score} pts',
  duration: '%{seconds}\u00A0s',
  answers: 'Tus respuestas',
  leaderboard: 'Clasificación',
  playerCount: {
    zero: 'Desempata el menor tiempo',
    one: '1 participante · El tiempo desempata',
    other: '%{count} participantes · El tiempo desempata',
  },
  ownBest: 'Tu récord',
  emptyLeaderboardTitle: 'Aún no hay puntajes',
  emptyLeaderboardMessage: 'Termina una partida y el primer lugar es tuyo.',
  visitorTitle: 'Pon a prueba lo que sabes',
  visitorMessage: 'Inicia sesión para jugar y subir en la clasificación.',
  errors: {
    question_not_started: 'Esa pregunta aún no ha empezado.',
  },
};
