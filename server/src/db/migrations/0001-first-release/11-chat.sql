create table chat_threads (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null unique references users on delete cascade,
  state text not null default 'bot',
  state_version integer not null default 0,
  -- Raised under the row's lock, so a thread's messages commit in the order of their seq.
  last_seq integer not null default 0,
  -- Questions in a row that the assistant could not answer.
  misses integer not null default 0,
  agent_id uuid references users on delete set null,
  claimed_at timestamptz,
  -- Since when the customer has been waiting for an agent's answer.
  waiting_since timestamptz,
  -- An agent's latest reply that the customer has neither read nor been told of.
  unread_seq integer,
  unread_since timestamptz
);
create index on chat_threads (state, waiting_since) where state in ('waitingAgent', 'agent');
create index on chat_threads (agent_id) where agent_id is not null;
create index on chat_threads (unread_since) where unread_since is not null;

create table chat_messages (
  thread_id uuid not null references chat_threads on delete cascade,
  seq integer not null,
  -- Chosen by the sender, so that a message sent again is stored once.
  id uuid not null default gen_random_uuid(),
  sender text not null,
  text text not null,
  link jsonb,
  quick_replies text[] not null default '{}',
  is_unconfirmed boolean not null default false,
  sent_at timestamptz not null,
  primary key (thread_id, seq),
  unique (thread_id, id)
);
create index on chat_messages (sent_at);
