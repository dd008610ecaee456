import type { communities as source } from '../en-US/communities';
import type { Translation } from '../Translation';

export const communities: Translation<typeof source> = {
  searchPlaceholder: 'Buscar comunidades',
  tabs: {
    joined: 'Tus comunidades',
    discover: 'Descubrir',
  },
  memberCount: {
    zero: 'Sin miembros',
    one: '%{count} miembro',
    other: '%{count} miembros',
  },
  owner: 'Admin',
  shareMessage: 'Únete a %{name} en Platea',
  join: {
    label: 'Unirme',
    description: 'Unirme a %{name}',
  },
  joined: {
    label: 'Miembro',
    description: 'Miembro de %{name}',
  },
  leave: {
    action: 'Salir de la comunidad',
    title: '¿Salir de %{name}?',
    message: 'Tus publicaciones se quedan y puedes volver cuando quieras.',
  },
  deletion: {
    action: 'Eliminar comunidad',
    title: '¿Eliminar %{name}?',
    message: 'Se eliminarán todas sus publicaciones y comentarios. No se puede deshacer.',
    done: 'Comunidad eliminada',
  },
  transfer: {
    action: 'Transferir comunidad',
    hint: 'Elige quién administrará la comunidad.',
    title: '¿Transferir la comunidad a %{name}?',
    message: 'Seguirás siendo miembro. Solo esa persona podrá devolvértela.',
    done: 'Ahora %{name} administra la comunidad',
    emptyTitle: 'Aún no hay más miembros',
    emptyMessage: 'Cuando alguien se una, podrás transferirle la comunidad.',
  },
  ban: {
    description: 'Expulsar a %{name}',
    action: 'Expulsar miembro',
    title: '¿Expulsar a %{name}?',
    message:
      'No podrá publicar, comentar ni volver a unirse hasta que lo permitas. Sus publicaciones se quedan.',
    done: 'Expulsaste a %{name}',
  },
  unban: {
    action: 'Readmitir',
    done: '%{name} puede volver a unirse',
  },
  members: {
    heading: 'Miembros',
    manage: 'Administrar miembros',
    banned: 'Expulsados',
    emptyTitle: 'No hay miembros para mostrar',
    emptyMessage: 'Quienes se unan aparecerán aquí.',
    noBansTitle: 'No has expulsado a nadie',
    noBansMessage: 'Si expulsas a alguien, aparecerá aquí por si cambias de idea.',
  },
  form: {
    newHeading: 'Nueva comunidad',
    editHeading: 'Editar comunidad',
    create: 'Crear comunidad',
    name: 'Nombre',
    namePlaceholder: 'Cine negro de domingo',
    nameRequired: 'Ponle un nombre a tu comunidad.',
    description: 'Descripción',
    descriptionPlaceholder: '¿De qué trata y para quién es?',
    tooLong: 'Usa %{maxLength} caracteres como máximo.',
    cover: 'Portada',
    coverHint: 'Si no subes una, la creamos con los títulos de las primeras publicaciones.',
  },
  ownerOnly: {
    title: 'Solo para quien la administra',
    message: 'Otra persona administra esta comunidad.',
    visitorMessage: 'Si esta comunidad es tuya, inicia sesión para administrarla.',
  },
  visitor: {
    title: 'Encuentra a tu gente',
    message: 'Inicia sesión para unirte a comunidades, publicar y crear la tuya.',
  },
  empty: {
    discover: {
      title: 'Aún no hay comunidades',
      message: 'Crea la primera, sobre eso que te encanta ver.',
    },
    search: {
      title: 'No encontramos comunidades',
      message: 'Prueba con otra palabra o créala tú.',
    },
    joined: {
      title: 'Toma asiento',
      message: 'Únete a una comunidad y verás aquí sus publicaciones.',
      action: 'Descubrir comunidades',
    },
  },
  errors: {
    community_name_taken: 'Ya existe una comunidad con este nombre.',
    cover_not_found: 'Esa portada ya no está disponible. Agrégala de nuevo.',
    banned_from_community: 'Te expulsaron de esta comunidad. Aún puedes leerla.',
    owner_cannot_leave: 'Transfiere la comunidad a otro miembro antes de salir.',
    new_owner_not_member: 'Esa persona ya no es un miembro activo.',
  },
};
