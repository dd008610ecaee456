import { skipToken, useQuery } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';

import { CommentsScreen } from '@/features/comments/CommentsScreen';
import { LikeButton } from '@/features/comments/LikeButton';
import { createThread, type Comment } from '@/features/comments/threads';
import { createCurrentUser } from '@/tests/support/factories';
import { getApiRequests, mockApiRoute, throwNetworkError } from '@/tests/support/fakeApi';
import { advanceTime, renderScreen } from '@/tests/support/renderScreen';

const RESPONSE_DELAY_MS = 500;
const user = createCurrentUser();
const content = { id: 'article-1', isLiked: false, likeCount: 4, commentCount: 0 };

function createComment(overrides: Partial<Comment> = {}): Comment {
  return {
    id: 'comment-1',
    userId: user.id,
    author: user,
    parentType: 'article',
    parentId: content.id,
    replyToId: null,
    body: 'Agreed.',
    status: 'visible',
    isHidden: false,
    isLiked: false,
    likeCount: 0,
    createdAt: '2027-01-01T12:00:00Z',
    ...overrides,
  };
}

async function pressButton(name: string | RegExp) {
  const [button] = await screen.findAllByRole('button', { name });
  if (button) fireEvent.press(button);
  await advanceTime(1);
}

describe('LikeButton', () => {
  function CachedLikeButton({ queryName }: { queryName: string }) {
    const { data } = useQuery({
      queryKey: [queryName],
      queryFn: skipToken,
      initialData: { items: [content] },
    });
    return data?.items.map((item) => <LikeButton key={item.id} content={item} />);
  }

  beforeEach(async () => {
    mockApiRoute('PUT /contents/{id}/like', async () => {
      await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
      return { ...content, isLiked: true, likeCount: 9 };
    });
    mockApiRoute('DELETE /contents/{id}/like', content);
    await renderScreen(
      <>
        <CachedLikeButton queryName="feed" />
        <CachedLikeButton queryName="profile" />
      </>,
      { user },
    );
  });

  afterEach(() => advanceTime(RESPONSE_DELAY_MS));

  it('shows a like on every copy before the server answers', async () => {
    await pressButton(/^Like/);

    expect(screen.getAllByRole('button', { name: 'Unlike, 5 likes' })).toHaveLength(2);
  });

  it("writes the server's count to every query", async () => {
    await pressButton(/^Like/);

    expect(await screen.findAllByRole('button', { name: 'Unlike, 9 likes' })).toHaveLength(2);
  });

  it('ends in the state of the last tap when the first request is slower', async () => {
    await pressButton(/^Like/);
    await pressButton(/^Unlike/);

    await advanceTime(RESPONSE_DELAY_MS * 2);

    expect(screen.getAllByRole('button', { name: 'Like, 4 likes' })).toHaveLength(2);
  });

  it('reverts when the request fails', async () => {
    mockApiRoute('PUT /contents/{id}/like', throwNetworkError);

    await pressButton(/^Like/);

    expect(screen.getAllByRole('button', { name: 'Like, 4 likes' })).toHaveLength(2);
  });
});

describe('CommentsScreen', () => {
  function renderComments(threads: object[] = []) {
    mockApiRoute('GET /contents/{id}/engagement', { ...content, isPublished: true });
    mockApiRoute('GET /contents/{id}/comments', { items: threads, nextCursor: null });
    return renderScreen(<CommentsScreen contentId={content.id} />, { user });
  }

  function typeComment(body: string) {
    fireEvent.changeText(screen.getByLabelText('Add a comment'), body);
  }

  describe('after a failed send', () => {
    beforeEach(async () => {
      mockApiRoute('PUT /comments/{id}', throwNetworkError);
      await renderComments();
      typeComment('Well argued.');
      await pressButton('Send');
    });

    it('keeps the text', () => {
      expect(screen.getByDisplayValue('Well argued.')).toBeOnTheScreen();
    });

    it('retries under the same id', async () => {
      await pressButton('Send');

      const [first, second] = getApiRequests('PUT /comments/{id}');
      expect(second).toMatchObject({ path: first?.path });
    });
  });

  it('disables Send above 1,000 characters', async () => {
    await renderComments();

    typeComment('a'.repeat(1001));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('loads more replies on request', async () => {
    const reply = createComment({ id: 'reply-1', replyToId: 'comment-1', body: 'Me too.' });
    mockApiRoute('GET /contents/{id}/comments/{threadId}/replies', {
      items: [reply],
      nextCursor: null,
    });
    await renderComments([
      {
        ...createThread(createComment()),
        replyCount: 1,
        replies: { items: [], nextCursor: 'next' },
      },
    ]);

    await pressButton('View 1 more reply');

    expect(await screen.findByText('Me too.')).toBeOnTheScreen();
  });

  it('tells the author that a comment is hidden', async () => {
    await renderComments([createThread(createComment({ isHidden: true, status: 'hidden' }))]);

    expect(await screen.findByText(/Only you can see it/)).toBeOnTheScreen();
  });
});
