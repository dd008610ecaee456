import type { quizzes as source } from '../en-US/quizzes';
import type { Translation } from '../Translation';

export const quizzes: Translation<typeof source> = {
  heading: 'Quizzes',
  tileHint: 'De %{questionCount} perguntas',
  rules: '%{questionCount} perguntas · %{secondsPerQuestion} segundos cada',
  notPlayed: 'Ainda não jogou',
  bestScore: 'Recorde: %{score}',
  emptyTitle: 'Nenhum quiz ainda',
  emptyMessage: 'Puxe para baixo para ver se há novos.',
  play: 'Jogar',
  playAgain: 'Jogar de novo',
  questionNumber: 'Pergunta %{number} de %{total}',
  secondsLeft: {
    zero: 'Não há mais tempo',
    one: 'Falta 1 segundo',
    other: 'Faltam %{count} segundos',
  },
  outcomes: {
    correct: 'Acertou!',
    wrong: 'Não foi dessa vez',
    timeout: 'Tempo esgotado',
  },
  announcements: {
    correct: 'Acertou! É %{option}.',
    wrong: 'Errou. É %{option}.',
    timeout: 'Tempo esgotado. É %{option}.',
  },
  gradedOption: {
    correct: 'Resposta certa: %{option}',
    wrong: 'Resposta errada: %{option}',
  },
  ownAnswer: 'Sua resposta: %{option}',
  exit: {
    title: 'Sair do quiz?',
    message: 'Esta partida não vai contar. O tempo continua correndo enquanto você decide.',
    confirm: 'Sair do quiz',
    cancel: 'Continuar jogando',
  },
  scoreTiers: {
    perfect: 'Gabaritou!',
    great: 'Aplausos de pé',
    good: 'Mandou bem',
    low: 'Mais um take?',
  },
  ownScore: 'Você fez %{score} pontos',
  correctCount: 'Acertou %{correctCount} de %{questionCount}',
  points: '%{score} pts',
  duration: '%{seconds}\u00A0s',
  answers: 'Suas respostas',
  leaderboard: 'Ranking',
  playerCount: {
    zero: 'O menor tempo desempata',
    one: '1 participante · O tempo desempata',
    other: '%{count} participantes · O tempo desempata',
  },
  ownBest: 'Seu recorde',
  emptyLeaderboardTitle: 'Nenhuma pontuação ainda',
  emptyLeaderboardMessage: 'Termine uma partida e o primeiro lugar é seu.',
  visitorTitle: 'Teste seus conhecimentos',
  visitorMessage: 'Entre para jogar e subir no ranking.',
  errors: {
    question_not_started: 'Essa pergunta ainda não começou.',
  },
};
