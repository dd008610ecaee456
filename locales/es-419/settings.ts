import type { settings as source } from '../en-US/settings';
import type { Translation } from '../Translation';

export const settings: Translation<typeof source> = {
  language: 'Idioma',
  signOut: {
    action: 'Cerrar sesión',
    discardAction: 'Descartar y cerrar sesión',
    title: '¿Cerrar sesión en Platea?',
    message: {
      zero: 'Tus calificaciones y listas se quedan en tu cuenta.',
      one: '%{count} cambio aún no se sincroniza. Si cierras sesión ahora, se perderá.',
      other: '%{count} cambios aún no se sincronizan. Si cierras sesión ahora, se perderán.',
    },
  },
  heading: 'Configuración',
  sections: {
    profile: 'Perfil',
    preferences: 'Preferencias',
    about: 'Acerca de',
    account: 'Cuenta',
  },
  privacy: {
    heading: 'Privacidad',
    summary:
      'Tu perfil, a quién sigues y lo que publicas son públicos. Tu correo, tu número y tus borradores, nunca.',
    lists: 'Mostrar en tu perfil',
    contacts: 'Contactos',
    visitorMessage: 'Inicia sesión para elegir quién puede ver tus listas y encontrarte.',
    publicList: 'Cualquiera puede ver esta lista',
    privateList: 'Solo tú puedes ver esta lista',
  },
  credits: {
    heading: 'Créditos',
    subtitle: 'Platea se apoya en trabajo que otras personas comparten libremente.',
    artwork: {
      title: 'Íconos de los pósters',
      description:
        'De Lorc, Delapouite y demás artistas de game-icons.net, con color y composición adaptados a nuestros pósters.',
    },
    cities: {
      title: 'Ciudades',
      description: 'Los nombres, las ubicaciones y las zonas horarias vienen de GeoNames.',
    },
    catalog: {
      title: 'Datos de películas y series',
      description: 'El catálogo aprovecha el trabajo de la comunidad de Wikidata.',
    },
    fonts: {
      title: 'Tipografías',
      description:
        'Inter y Newsreader en la app. Abril Fatface, Anton, Bebas Neue, Cinzel, Limelight, Michroma y Rye en los pósters.',
    },
  },
};
